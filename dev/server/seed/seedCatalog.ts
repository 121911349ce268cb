import type { Benefit, Shop } from '@komadome/core';

export const SEED_SHOPS: Shop[] = [
  {
    id: 'kissa-tsubame',
    name: '喫茶つばめ',
    nameEn: 'Kissa Tsubame',
    address: '東京都中央区京橋2丁目',
    addressEn: 'Kyobashi 2, Chuo-ku, Tokyo',
  },
  {
    id: 'hanadokoro-wakaba',
    name: '花処わかば',
    nameEn: 'Wakaba Florist',
    address: '東京都中央区日本橋3丁目',
    addressEn: 'Nihombashi 3, Chuo-ku, Tokyo',
  },
];

export const SEED_BENEFITS: Benefit[] = [
  {
    id: 'books-stationery',
    lotId: 'yaesu-books',
    name: '文具・雑貨 5%引き',
    nameEn: '5% off stationery and gifts',
    description: 'お会計の前に会員証をご提示ください。書籍・雑誌は対象外です。',
    descriptionEn:
      'Show your card before you pay. Books and magazines are excluded.',
  },
  {
    id: 'market-coffee',
    lotId: 'kyobashi-market',
    name: 'コーヒー1杯サービス',
    nameEn: 'A free cup of coffee',
    description: '1,000円以上のお買い上げで、1日1回ご利用いただけます。',
    descriptionEn: 'Once a day, with a purchase of ¥1,000 or more.',
  },
  {
    id: 'cinema-discount',
    lotId: 'marunouchi-cinema',
    name: '鑑賞料金 300円引き',
    nameEn: '¥300 off admission',
    description: 'ご本人と同伴1名まで。特別興行は対象外です。',
    descriptionEn: 'For you and one guest. Special screenings are excluded.',
  },
];
