interface CreditGroup {
  title: string;
  footnote?: string;
  credits: { name: string; detail: string; url: string }[];
}

/** The attributions that the licences of bundled data and assets require. */
export const creditGroups: CreditGroup[] = [
  {
    title: 'Place data',
    footnote: 'Farelane filters and combines this data. Distances and times are estimates.',
    credits: [
      {
        name: 'GeoNames',
        detail: 'Towns and localities · CC BY 4.0',
        url: 'https://www.geonames.org',
      },
      {
        name: 'airport-data-js',
        detail: 'Airports · CC BY 4.0',
        url: 'https://www.npmjs.com/package/airport-data-js',
      },
      {
        name: 'Natural Earth',
        detail: 'Land outlines · Public domain',
        url: 'https://www.naturalearthdata.com',
      },
      {
        name: 'CC BY 4.0',
        detail: 'Read the Creative Commons licence',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
    ],
  },
  {
    title: 'Type and icons',
    credits: [
      { name: 'Inter', detail: 'SIL Open Font License 1.1', url: 'https://rsms.me/inter/' },
      { name: 'Ionicons', detail: 'MIT License', url: 'https://ionic.io/ionicons' },
    ],
  },
];
