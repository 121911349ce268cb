import licences from './licences.json';

export interface LicenceNotice {
  name: string;
  licenceName: string;
  text: string;
}

export const DATA_NOTICES = [
  {
    content: 'stations',
    name: '駅データ (Seo-4d696b75)',
    licenceName: 'CC BY-SA 4.0',
    sourceUrl: 'https://github.com/Seo-4d696b75/station_database',
    licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  {
    content: 'towns',
    name: 'Geolonia 住所データ',
    licenceName: 'CC BY 4.0',
    sourceUrl: 'https://github.com/geolonia/japanese-addresses',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    content: 'municipalities',
    name: 'localgovjp (code4fukui)',
    licenceName: 'CC0',
    sourceUrl: 'https://github.com/code4fukui/localgovjp',
    licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
] as const;

export const FONT_NOTICE: LicenceNotice = {
  name: 'BIZ UDPGothic',
  licenceName: 'SIL Open Font License 1.1',
  text: licences.fontText,
};

export const PACKAGE_NOTICES: LicenceNotice[] = licences.packages.map(
  ({ name, licenceName, paragraphIndexes }) => ({
    name,
    licenceName,
    text: paragraphIndexes
      .map((index) => licences.paragraphs[index])
      .join('\n\n'),
  })
);
