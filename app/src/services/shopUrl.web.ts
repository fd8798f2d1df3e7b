export const shopUrl = window.location.origin;
