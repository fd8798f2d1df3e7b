module.exports = () => globalThis.shop.stop();
