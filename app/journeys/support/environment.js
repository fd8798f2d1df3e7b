const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const sharp = require('sharp');

const { DEMO_CODE, newNetworkAddress, newPhone, Shop } = require('./shop');

/** Hands the tests the shop, and the parts of Node that React Native replaces with its own. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { url, staff } = JSON.parse(process.env.JOURNEYS_SHOP);
    this.global.outside = {
      shop: Object.assign(new Shop(), { url, staff: async () => staff }),
      ...{ DEMO_CODE, newNetworkAddress, newPhone },
      ...{ AbortController, Blob, fetch, FormData, setTimeout, sharp },
    };
  }
};
