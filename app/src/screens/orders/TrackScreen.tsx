export const TrackScreen = () => null;
