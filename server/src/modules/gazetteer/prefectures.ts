import { toSearchKey } from './searchKeys';

export interface Prefecture {
  /** JIS X 0401. */
  code: number;
  name: string;
  nameEn: string;
}

// prettier-ignore
const ENGLISH_NAMES = {
  北海道: 'Hokkaido', 青森県: 'Aomori', 岩手県: 'Iwate', 宮城県: 'Miyagi', 秋田県: 'Akita',
  山形県: 'Yamagata', 福島県: 'Fukushima', 茨城県: 'Ibaraki', 栃木県: 'Tochigi', 群馬県: 'Gunma',
  埼玉県: 'Saitama', 千葉県: 'Chiba', 東京都: 'Tokyo', 神奈川県: 'Kanagawa', 新潟県: 'Niigata',
  富山県: 'Toyama', 石川県: 'Ishikawa', 福井県: 'Fukui', 山梨県: 'Yamanashi', 長野県: 'Nagano',
  岐阜県: 'Gifu', 静岡県: 'Shizuoka', 愛知県: 'Aichi', 三重県: 'Mie', 滋賀県: 'Shiga',
  京都府: 'Kyoto', 大阪府: 'Osaka', 兵庫県: 'Hyogo', 奈良県: 'Nara', 和歌山県: 'Wakayama',
  鳥取県: 'Tottori', 島根県: 'Shimane', 岡山県: 'Okayama', 広島県: 'Hiroshima', 山口県: 'Yamaguchi',
  徳島県: 'Tokushima', 香川県: 'Kagawa', 愛媛県: 'Ehime', 高知県: 'Kochi', 福岡県: 'Fukuoka',
  佐賀県: 'Saga', 長崎県: 'Nagasaki', 熊本県: 'Kumamoto', 大分県: 'Oita', 宮崎県: 'Miyazaki',
  鹿児島県: 'Kagoshima', 沖縄県: 'Okinawa',
};

/** The capitals that are not named after their prefecture. */
// prettier-ignore
const CAPITAL_NAMES: Record<string, string> = {
  北海道: '札幌市', 岩手県: '盛岡市', 宮城県: '仙台市', 茨城県: '水戸市', 栃木県: '宇都宮市', 群馬県: '前橋市',
  埼玉県: 'さいたま市', 神奈川県: '横浜市', 石川県: '金沢市', 山梨県: '甲府市', 愛知県: '名古屋市', 三重県: '津市',
  滋賀県: '大津市', 兵庫県: '神戸市', 島根県: '松江市', 香川県: '高松市', 愛媛県: '松山市', 沖縄県: '那覇市',
};

const SUFFIX_READINGS: Record<string, string> = {
  都: 'to',
  府: 'fu',
  県: 'ken',
};

export const PREFECTURES: Prefecture[] = Object.entries(ENGLISH_NAMES).map(
  ([name, nameEn], index) => ({ code: index + 1, name, nameEn })
);

export function findLeadingPrefecture(text: string): Prefecture | undefined {
  return PREFECTURES.find(({ name }) => text.startsWith(name));
}

function getShortName({ name }: Prefecture): string {
  return name.replace(/[都府県]$/, '');
}

export function getCapitalName(prefecture: Prefecture): string {
  return CAPITAL_NAMES[prefecture.name] ?? getShortName(prefecture);
}

const PREFECTURES_BY_KEY = new Map(
  PREFECTURES.flatMap((prefecture) =>
    [
      prefecture.name,
      getShortName(prefecture),
      prefecture.nameEn,
      `${prefecture.nameEn} Prefecture`,
      prefecture.nameEn + (SUFFIX_READINGS[prefecture.name.slice(-1)] ?? ''),
    ].map((spelling) => [toSearchKey(spelling), prefecture])
  )
);

/** Accepts 大阪府, 大阪, おおさか, Ōsaka-fu and Osaka Prefecture. */
export function findPrefecture(text: string): Prefecture | undefined {
  return PREFECTURES_BY_KEY.get(toSearchKey(text));
}
