/** Where things stand on the screens whose top the server draws before the app does. */

export const HEADER_HEIGHT = 56;
export const STAR_BAND_HEIGHT = 20;

export const PRODUCT_PAGE = {
  sideBySideFrom: 900,
  choicesWidth: 440,
  /** Leaves room for the price and the pickers in a short window. */
  photoOfHeight: 0.42,
};

export const HERO = {
  ofWidth: 0.72,
  /** Leaves the departments in view under it. */
  mostOfHeight: 0.6,
  fade: 104,
  /** How far down the fade the picture is nearly gone. */
  dimAt: 0.62,
  /** How far the headline rises into the fade. */
  overlap: 44,
};
