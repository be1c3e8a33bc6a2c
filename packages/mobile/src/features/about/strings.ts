export const strings = {
  title: "About",
  linkTitle: "About Thonder",
  linkSummary: "Privacy, data sources and licences",
  appName: "Thonder",
  version: (version: string): string => `Version ${version}`,
  tagline: "The Ulster word for “over there”.\nBus, coach and rail in Northern\u00A0Ireland.",
  privacy: "Privacy",
  privacyTopics: {
    device: {
      title: "No account, no adverts",
      text: "Favourites, saved places, recent searches and settings are kept only on this phone and in its own backup. Our server knows the phone only by random IDs.",
    },
    location: {
      title: "Location and searches",
      text: "Your location is used only while the app is open, and only if you allow it. Searches and positions are sent to our server to be answered, and are not kept there.",
    },
    tickets: {
      title: "Tickets",
      text: "We keep a record of each ticket you buy: its stations, date, price and payment reference. We never see your card details.",
    },
    alerts: {
      title: "Alerts",
      text: "While push alerts are on, we hold your followed lines, quiet hours and a notification address for this phone. Switching them off deletes these.",
    },
  },
  dataSources: "Data sources",
  maps: "Maps",
  mapsNote:
    "Maps on a phone are from Google, which receives device and usage data when one is shown.",
  mapsTerms: "Google Maps terms",
  mapsPrivacy: "Google privacy policy",
  software: "Software",
  licences: "Open-source licences",
  libraryCount: (count: number): string => (count === 1 ? "1 library" : `${count} libraries`),
  licenceName: (spdxExpression: string | null): string => {
    if (spdxExpression === null) return "Proprietary";
    const names = spdxExpression
      .replace(/[()]/g, "")
      .replace(/ (AND|OR) /g, (word) => word.toLowerCase());
    return names.includes(" and ") ? `${names} licences` : `${names} licence`;
  },
  website: "Website",
  terms: "Terms of use",
  proprietaryNote: "This library is not open source. It is used under its owner's terms.",
} as const;
