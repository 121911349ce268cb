import { lotInputSchema, type LotInput } from '@komadome/core';
import type { z } from 'zod';

type LotFields = Partial<z.input<typeof lotInputSchema>>;

export interface SeedLot {
  id: string;
  input: LotInput;
  /** Cars occupy the stalls from 1 upward, skipping reservable stalls. */
  parkedCount: number;
}

function createDayNightTariff(
  unitMinutes: number,
  unitYen: number,
  dayMaxYen: number
): LotFields {
  return {
    feeRules: [
      {
        fromTime: '08:00',
        toTime: '22:00',
        unitMinutes,
        unitYen,
        maxYen: dayMaxYen,
      },
      {
        fromTime: '22:00',
        toTime: '08:00',
        unitMinutes: 60,
        unitYen: 110,
        maxYen: 500,
      },
    ],
  };
}

function createAllDayTariff(
  unitMinutes: number,
  unitYen: number,
  maxYen: number
): LotFields {
  return {
    feeRules: [
      {
        fromTime: '00:00',
        toTime: '00:00',
        unitMinutes,
        unitYen,
        maxYen,
        maxWindowHours: 24,
      },
    ],
  };
}

const OFFICE_DISTRICT_TARIFF: LotFields = {
  feeRules: [
    {
      fromTime: '08:00',
      toTime: '20:00',
      unitMinutes: 15,
      unitYen: 440,
      maxYen: 3600,
      dayType: 'weekday',
    },
    {
      fromTime: '08:00',
      toTime: '20:00',
      unitMinutes: 30,
      unitYen: 330,
      maxYen: 1800,
      dayType: 'holiday',
    },
    {
      fromTime: '20:00',
      toTime: '08:00',
      unitMinutes: 60,
      unitYen: 110,
      maxYen: 600,
    },
  ],
};

const NOT_PAYABLE = { appPayable: false, feeRules: [] };

function createFacility(
  ...ticketOffers: NonNullable<LotFields['ticketOffers']>
): LotFields {
  return { ...NOT_PAYABLE, type: 'partner', ticketOffers };
}

const CAR_SHARE: LotFields = { ...NOT_PAYABLE, type: 'carshare' };

/** labels is "name|nameKana|nameEn|address|addressEn". */
type SeedRow = [
  id: string,
  labels: string,
  lat: number,
  lng: number,
  capacity: number | null,
  parkedCount: number,
  fields: LotFields,
];

// prettier-ignore
const ROWS: SeedRow[] = [
  ['yaesu-2', '八重洲2丁目|やえすにちょうめ|Yaesu 2-chome|東京都中央区八重洲2丁目|Yaesu 2, Chuo-ku, Tokyo', 35.67905, 139.76935, 24, 18, createAllDayTariff(20, 220, 2400)],
  ['kyobashi-east', '京橋東|きょうばしひがし|Kyobashi East|東京都中央区京橋1丁目|Kyobashi 1, Chuo-ku, Tokyo', 35.67835, 139.7716, 8, 8, createDayNightTariff(15, 330, 3000)],
  ['yaesu-north', '八重洲北口|やえすきたぐち|Yaesu North Gate|東京都中央区八重洲1丁目|Yaesu 1, Chuo-ku, Tokyo', 35.6812, 139.7707, 12, 10, { ...createDayNightTariff(15, 330, 3200), graceMinutes: 10 }],
  ['takaracho', '宝町駅前|たからちょうえきまえ|Takaracho Station|東京都中央区京橋3丁目|Kyobashi 3, Chuo-ku, Tokyo', 35.6758, 139.7714, 20, 6, { ...createDayNightTariff(20, 200, 2200), reservable: true, reservableStallNos: ['1', '2', '3'] }],
  ['marunouchi-3', '丸の内3丁目|まるのうちさんちょうめ|Marunouchi 3-chome|東京都千代田区丸の内3丁目|Marunouchi 3, Chiyoda-ku, Tokyo', 35.6779, 139.7641, 16, 7, OFFICE_DISTRICT_TARIFF],
  ['otemachi-2', '大手町2丁目|おおてまちにちょうめ|Otemachi 2-chome|東京都千代田区大手町2丁目|Otemachi 2, Chiyoda-ku, Tokyo', 35.6856, 139.7683, 6, 5, OFFICE_DISTRICT_TARIFF],
  ['nihombashi-3', '日本橋3丁目|にほんばしさんちょうめ|Nihombashi 3-chome|東京都中央区日本橋3丁目|Nihombashi 3, Chuo-ku, Tokyo', 35.6803, 139.7741, 14, 5, { ...createDayNightTariff(30, 400, 4000), sessionFeeCap: { maxYen: 2800, periodHours: 24, isRecurring: true } }],
  ['kajibashi-reserved', '鍛冶橋 予約専用|かじばしよやくせんよう|Kajibashi Reserved Parking|東京都中央区八重洲2丁目|Yaesu 2, Chuo-ku, Tokyo', 35.6768, 139.7674, 1, 0, { ...createAllDayTariff(30, 300, 3000), type: 'reservable', reservable: true, reservableStallNos: ['1'] }],
  ['ginza-1', '銀座1丁目|ぎんざいっちょうめ|Ginza 1-chome|東京都中央区銀座1丁目|Ginza 1, Chuo-ku, Tokyo', 35.6741, 139.7686, 5, 5, createDayNightTariff(10, 300, 4200)],
  ['hatchobori-2', '八丁堀2丁目|はっちょうぼりにちょうめ|Hatchobori 2-chome|東京都中央区八丁堀2丁目|Hatchobori 2, Chuo-ku, Tokyo', 35.6768, 139.7764, 10, 3, createAllDayTariff(30, 300, 1900)],
  ['kayabacho', '茅場町第1|かやばちょうだいいち|Kayabacho No. 1|東京都中央区日本橋茅場町2丁目|Nihombashi-Kayabacho 2, Chuo-ku, Tokyo', 35.6794, 139.7791, 9, 0, { ...createAllDayTariff(20, 200, 2000), appPayable: false }],
  ['kanda-south', '神田駅南|かんだえきみなみ|Kanda Station South|東京都千代田区鍛冶町1丁目|Kajicho 1, Chiyoda-ku, Tokyo', 35.6902, 139.7715, 11, 4, createDayNightTariff(20, 300, 2600)],
  ['shibuya-sakuragaoka', '渋谷桜丘|しぶやさくらがおか|Shibuya Sakuragaoka|東京都渋谷区桜丘町|Sakuragaokacho, Shibuya-ku, Tokyo', 35.6561, 139.7008, 8, 3, createDayNightTariff(12, 330, 3400)],
  ['shibuya-jinnan', '渋谷神南|しぶやじんなん|Shibuya Jinnan|東京都渋谷区神南1丁目|Jinnan 1, Shibuya-ku, Tokyo', 35.6622, 139.7004, 4, 4, createDayNightTariff(10, 330, 3800)],
  ['nishi-shinjuku-1', '西新宿1丁目|にししんじゅくいっちょうめ|Nishi-Shinjuku 1-chome|東京都新宿区西新宿1丁目|Nishi-Shinjuku 1, Shinjuku-ku, Tokyo', 35.6889, 139.6968, 12, 4, createDayNightTariff(15, 330, 2900)],
  ['yaesu-books', '八重洲ブックス|やえすぶっくす|Yaesu Books|東京都中央区八重洲1丁目|Yaesu 1, Chuo-ku, Tokyo', 35.6826, 139.7722, null, 0, createFacility({ valueYen: 300, appUsable: true, minPurchaseYen: 2000 })],
  ['kyobashi-market', '京橋マルシェ|きょうばしまるしぇ|Kyobashi Market|東京都中央区京橋2丁目|Kyobashi 2, Chuo-ku, Tokyo', 35.677, 139.7699, null, 0, createFacility({ valueMinutes: 60, appUsable: true, minPurchaseYen: 3000 }, { valueMinutes: 120, appUsable: true, minPurchaseYen: 10_000 })],
  ['marunouchi-cinema', '丸の内シネマ座|まるのうちしねまざ|Marunouchi Cinema|東京都千代田区丸の内2丁目|Marunouchi 2, Chiyoda-ku, Tokyo', 35.6806, 139.7637, null, 0, createFacility({ valueYen: 500, appUsable: false })],
  ['carshare-yaesu', 'カーシェア八重洲通り|かーしぇあやえすどおり|Car Share Yaesu-dori|東京都中央区京橋1丁目|Kyobashi 1, Chuo-ku, Tokyo', 35.6781, 139.7742, 4, 0, CAR_SHARE],
  ['carshare-marunouchi', 'カーシェア丸の内北|かーしぇあまるのうちきた|Car Share Marunouchi North|東京都千代田区丸の内1丁目|Marunouchi 1, Chiyoda-ku, Tokyo', 35.6835, 139.7657, 6, 0, CAR_SHARE],
];

/** Every lot is fictional. */
export const SEED_LOTS: SeedLot[] = ROWS.map(
  ([id, labels, lat, lng, capacity, parkedCount, fields]) => {
    const [name, nameKana, nameEn, address, addressEn] = labels.split('|');
    const input = lotInputSchema.parse({
      name,
      nameKana,
      nameEn,
      address,
      addressEn,
      lat,
      lng,
      capacity,
      type: 'hourly',
      appPayable: true,
      reservable: false,
      ...fields,
    });
    return { id, input, parkedCount };
  }
);
