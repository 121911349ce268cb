import { beforeAll, describe, expect, test } from 'vitest';
import { importGazetteerText } from '../support/importScenarios';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  MUNICIPALITY_LINES,
  STATION_LINES,
  TOWN_LINES,
} from './gazetteerFixtures';

const OSAKA = { lat: 34.7, lng: 135.5 };

const FILES = [
  [
    ...STATION_LINES,
    '12,12,渋谷(地下鉄),渋谷,しぶや,35.659,139.701,13,渋谷区道玄坂,0,NULL',
    '13,13,湊,湊,みなと,34.570,135.460,27,堺市堺区出島町,0,NULL',
  ],
  [
    ...MUNICIPALITY_LINES,
    '13,東京都,13103,港区,みなとく,35.658,139.752,',
    '27,大阪府,27107,大阪市 港区,おおさかし みなとく,34.664,135.461,',
  ],
  [
    ...TOWN_LINES,
    '26,26106,京都市下京区,,東塩小路町,,,34.987,135.759',
    '3,3201,盛岡市,,上太田十文字,,,39.696,141.067',
  ],
];

// prettier-ignore
const SPELLINGS = {
  '東京都渋谷区 渋谷駅': ['渋谷', '渋谷駅', 'しぶや', 'ｼﾌﾞﾔ', 'shibuya', ' ＳＨＩＢＵＹＡ ', 'Shibuya Station', 'sibuya', 'しぶ', 'JR渋谷駅', '渋谷駅 駐車場', '東京 渋谷', 'Shibuya Tokyo', 'Tokyo Shibuya', '渋谷えき', '渋谷駅前', '渋谷駅 東口', 'Shibuya Station east exit', 'shibuya stn', '山手線 渋谷駅', '東急渋谷駅', '渋谷 コインパーキング', '駐車場 渋谷', 'parking near Shibuya', 'Shibuya City'],
  '東京都千代田区 東京駅': ['tokyo', 'Tōkyō', 'toukyou', 'トーキョー', '東京都'],
  '東京都港区 新橋駅': ['shimbashi', 'shinbashi'],
  '東京都墨田区 押上駅': ['押上駅', 'スカイツリー'],
  '東京都千代田区 御茶ノ水駅': ['お茶の水'],
  '東京都千代田区 霞ケ関駅': ['霞ケ関', '霞が関'],
  '埼玉県川越市 霞ヶ関駅': ['霞ヶ関'],
  '大阪府大阪市 京橋駅': ['大阪 京橋', '大阪府京橋', 'Kyobashi, Osaka', 'Kyōbashi, Ōsaka-fu', '大阪京橋'],
  '東京都 渋谷区': ['渋谷区', '東京都渋谷区', 'Shibuya-ku', '渋谷区役所', '東京都渋谷区未収録町1-2'],
  '愛知県 名古屋市': ['愛知県', '愛知', 'あいち', 'Aichi Prefecture'],
  '岩手県盛岡市 上太田十文字': ['盛岡市上太田十文字12-3'],
  '東京都 港区': ['Minato City'],
  '京都府京都市下京区 東塩小路町': ['京都市下京区烏丸通七条下る東塩小路町721'],
  '大阪府 大阪市中央区': ['大阪市中央区'],
  '東京都千代田区 丸の内一丁目': ['丸の内1丁目', '丸ノ内１丁目', '丸の内', '丸の内１ー９ー１', '千代田区 丸の内一丁目9番1号 駒止ビル', '〒100-0005 東京都千代田区丸の内1-9-1', 'Marunouchi 1-chome', '1-9-1 Marunouchi', 'Tokyo, Chiyoda-ku, Marunouchi 1-9-1', '1-9-1 Marunouchi Chiyoda-ku Tokyo', '1 Chome-9-1 Marunouchi, Chiyoda City, Tokyo 100-0005, Japan'],
  '東京都千代田区 丸の内十一丁目': ['丸の内11丁目'],
  '愛知県名古屋市中区 丸の内一丁目': ['愛知県名古屋市中区丸の内1', '中区丸の内1丁目', '名古屋市丸の内1丁目', '名古屋 丸の内', '1-2-3 Marunouchi, Naka-ku, Nagoya', 'Marunouchi 1-2-3, Nagoya-shi, Aichi'],
  '北海道札幌市中央区 北一条西二十丁目': ['北1条西20丁目'],
  '福島県伊達郡川俣町 大字小神荒屋敷': ['川俣町小神字荒屋敷12'],
};

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });
  const geocode = async (q, position) =>
    (await server.visitor('geocode', { query: { q, ...position } })).items;
  const listStations = async (bbox) =>
    (await server.visitor('listStations', { query: { bbox } })).items;

  beforeAll(async () => {
    for (const lines of FILES) {
      await importGazetteerText(server, lines);
    }
  });

  test.each(
    Object.entries(SPELLINGS).flatMap(([expected, queries]) =>
      queries.map((query) => [query, expected])
    )
  )('%s finds %s first', async (query, expected) => {
    const [result] = await geocode(query);

    expect(`${result?.region} ${result?.name}`).toBe(expected);
  });

  test('a station ranks above a municipality and a town, each once and with English labels', async () => {
    expect(await geocode('shibuya')).toMatchObject([
      {
        kind: 'station',
        nameEn: 'Shibuya Station',
        regionEn: 'Tokyo',
        lat: 35.658,
        lng: 139.702,
        lotId: null,
      },
      { kind: 'municipality', nameEn: 'Shibuya-ku' },
      { kind: 'town', nameEn: 'Shibuya 1', regionEn: 'Shibuya-ku, Tokyo' },
    ]);
  });

  test('1丁目 does not match 11丁目', async () => {
    expect(await geocode('丸の内1丁目')).toMatchObject([
      { name: '丸の内一丁目' },
      { name: '丸の内一丁目' },
    ]);
  });

  test.each(['京橋', '中央区'])(
    'the %s nearest to the position, or else to Tokyo Station, is first',
    async (query) => {
      expect(await geocode(query, OSAKA)).toHaveProperty('0.regionEn', 'Osaka');
      expect(await geocode(query)).toHaveProperty('0.regionEn', 'Tokyo');
    }
  );

  test('a remote municipality and its station rank above a local town of their name', async () => {
    expect((await geocode('渋谷', OSAKA)).map(({ region }) => region)).toEqual([
      '東京都渋谷区',
      '東京都',
      '大阪府池田市',
      '東京都渋谷区',
    ]);
  });

  test('the nearest of 300 towns with one name is first of 10 results', async () => {
    const rows = Array.from(
      { length: 300 },
      (_, index) =>
        `20,${index},第${index}市,,本町,ホンマチ,,${30 + index / 20},138`
    );
    await importGazetteerText(server, [TOWN_LINES[0], ...rows]);

    const items = await geocode('本町', { lat: 42.5, lng: 138 });

    expect(items).toHaveLength(10);
    expect(items[0].region).toBe('長野県第250市');
  });

  test('a lot is found by each of its current names', async () => {
    const { call, apiKey, apiKeyId, ...lot } = await server.createLot({
      name: '駒止 鍛冶橋',
      nameKana: 'こまどめかじばし',
      nameEn: 'Blacksmith Bridge',
    });

    for (const query of ['駒止鍛冶橋', '鍛冶橋', 'コマドメ', 'blacksmith']) {
      expect(await geocode(query)).toMatchObject([
        { kind: 'lot', lotId: lot.id },
      ]);
    }
    await server.admin('saveLot', {
      params: lot,
      body: { ...lot, name: '呉服橋' },
    });
    expect(await geocode('鍛冶橋')).toEqual([]);
    expect(await geocode('呉服橋')).toMatchObject([{ lotId: lot.id }]);
  });

  test('a lot whose name ends in 駐車場 is found after its locality', async () => {
    const { id } = await server.createLot({ name: '新橋駐車場' });

    expect(await geocode('港区 新橋駐車場')).toMatchObject([{ lotId: id }]);
  });

  test.each(['万世橋', '東京タワー', '%', '---', "' or 1=1", '㍿'.repeat(200)])(
    '%s finds nothing',
    async (query) => {
      expect(await geocode(query)).toEqual([]);
    }
  );

  test.each([
    [' ', {}],
    ['a\0', {}],
    ['a'.repeat(201), {}],
    ['渋谷', { lat: 35 }],
    ['渋谷', { lat: 91, lng: 139 }],
  ])('q %j with %j is refused', async (query, position) => {
    await expect(geocode(query, position)).rejects.toMatchObject({
      status: 400,
    });
  });

  test('GET /stations lists the stations of the bbox, nearest to its centre first', async () => {
    expect(await listStations('139.76,35.672,139.775,35.69')).toEqual([
      {
        id: 'station:2',
        name: '東京駅',
        nameEn: 'Tokyo Station',
        lat: 35.681,
        lng: 139.767,
      },
      expect.objectContaining({ name: '京橋駅' }),
    ]);
  });

  test('GET /stations lists at most 60', async () => {
    const rows = Array.from(
      { length: 70 },
      (_, index) => `0,x${index},臨港,臨港,りんこう,33.5,130.4,40,福岡市,0,NULL`
    );
    await importGazetteerText(server, [STATION_LINES[0], ...rows]);

    expect(await listStations('130,33,130.8,34')).toHaveLength(60);
  });
});
