import { deviceStore } from './deviceStore';

interface Preferences {
  orderNotices: boolean;
  favouriteNotices: boolean;
  /** From an invite link; it waits here until the first sign-in. */
  inviteCode: string;
  /** The last one that the buyer chose, on a product or at checkout. */
  governorateId?: string;
}

export const usePreferences = deviceStore<Preferences>(
  { orderNotices: true, favouriteNotices: true, inviteCode: '' },
  { name: 'preferences' },
);

export const useRememberedGovernorateId = () => usePreferences((state) => state.governorateId);

export const rememberedGovernorateId = () => usePreferences.getState().governorateId;

export const rememberGovernorate = (governorateId: string) =>
  void usePreferences.setState({ governorateId });
