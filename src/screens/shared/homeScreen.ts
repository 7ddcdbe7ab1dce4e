/** The installed app keeps its data for as long as it is installed. */
export const needsHomeScreen = false;
