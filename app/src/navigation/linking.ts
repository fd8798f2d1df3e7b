import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { shopUrl } from '@/services/shopUrl';

import { buyerPaths, staffPaths, tabPaths } from './paths';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['showroom://', shopUrl],
  // On a phone the path arrives with its fragment, such as a pay link's secret.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/#.*/, ''), config),
  config: {
    // Whatever a link opens, going back leads to the shop.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...buyerPaths, ...staffPaths, NotFound: '*' },
  },
};

export const inviteLink = (code: string) => `${shopUrl}/${buyerPaths.SignIn}?inviteCode=${code}`;

export const productLink = (productId: string, variantId: string) =>
  `${shopUrl}/${buyerPaths.Product.replace(':productId', productId)}?variantId=${variantId}`;

export const payLinkOf = (token: string) => `${shopUrl}/${buyerPaths.PayLink}#${token}`;
