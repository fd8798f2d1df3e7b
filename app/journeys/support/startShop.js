const { Shop } = require('./shop');

module.exports = async () => {
  const shop = (globalThis.shop = new Shop());
  await shop.start();
  process.env.JOURNEYS_SHOP = JSON.stringify({ url: shop.url, staff: await shop.staff() });
};
