import type { Store } from '../../../server/src/database/Store';
import { createStationEntry } from '../../../server/src/modules/gazetteer/createEntries';
import { saveGazetteerEntries } from '../../../server/src/modules/gazetteer/gazetteerEntries';
import { PREFECTURES } from '../../../server/src/modules/gazetteer/prefectures';

/** id is the station's id in station.csv, so that import-gazetteer replaces the entry instead of repeating it. */
type StationRow = [
  id: number,
  name: string,
  reading: string,
  municipality: string,
  lat: number,
  lng: number,
];

const STATIONS_BY_PREFECTURE: Record<string, StationRow[]> = {
  東京都: [
    [1258, '東京', 'とうきょう', '千代田区', 35.6812, 139.7671],
    [5206, '京橋', 'きょうばし', '中央区', 35.6767, 139.7701],
    [5205, '日本橋', 'にほんばし', '中央区', 35.6824, 139.774],
    [1302, '有楽町', 'ゆうらくちょう', '千代田区', 35.675, 139.7631],
    [5219, '大手町', 'おおてまち', '千代田区', 35.6855, 139.7649],
    [6601, '宝町', 'たからちょう', '中央区', 35.6754, 139.7719],
    [1723, '八丁堀', 'はっちょうぼり', '中央区', 35.6746, 139.7777],
    [5239, '茅場町', 'かやばちょう', '中央区', 35.6799, 139.78],
    [1301, '神田', 'かんだ', '千代田区', 35.6917, 139.7709],
    [5207, '銀座', 'ぎんざ', '中央区', 35.6717, 139.764],
    [5292, '三越前', 'みつこしまえ', '中央区', 35.6871, 139.7736],
    [5267, '二重橋前', 'にじゅうばしまえ', '千代田区', 35.6805, 139.7618],
    [5242, '日比谷', 'ひびや', '千代田区', 35.6745, 139.7598],
    [1259, '新橋', 'しんばし', '港区', 35.6663, 139.7583],
    [1300, '秋葉原', 'あきはばら', '千代田区', 35.6984, 139.7731],
    [1298, '上野', 'うえの', '台東区', 35.7138, 139.777],
    [1260, '品川', 'しながわ', '港区', 35.6285, 139.7388],
    [5244, '六本木', 'ろっぽんぎ', '港区', 35.6628, 139.7313],
    [1283, '渋谷', 'しぶや', '渋谷区', 35.658, 139.7016],
    [1284, '原宿', 'はらじゅく', '渋谷区', 35.6702, 139.7027],
    [1286, '新宿', 'しんじゅく', '新宿区', 35.6896, 139.7006],
    [1290, '池袋', 'いけぶくろ', '豊島区', 35.7295, 139.7109],
  ],
  北海道: [[70, '札幌', 'さっぽろ', '札幌市', 43.0686, 141.3508]],
  宮城県: [[886, '仙台', 'せんだい', '仙台市', 38.2601, 140.8824]],
  神奈川県: [[1262, '横浜', 'よこはま', '横浜市', 35.4658, 139.6223]],
  愛知県: [[2203, '名古屋', 'なごや', '名古屋市', 35.1709, 136.8815]],
  京都府: [[2760, '京都', 'きょうと', '京都市', 34.9858, 135.7588]],
  大阪府: [
    [2773, '大阪', 'おおさか', '大阪市', 34.7025, 135.4959],
    [3053, '京橋', 'きょうばし', '大阪市', 34.6967, 135.534],
  ],
  広島県: [[2902, '広島', 'ひろしま', '広島市', 34.3977, 132.4754]],
  福岡県: [[4022, '博多', 'はかた', '福岡市', 33.5897, 130.4207]],
};

export async function seedStations(store: Store): Promise<void> {
  const entries = PREFECTURES.flatMap((prefecture) =>
    (STATIONS_BY_PREFECTURE[prefecture.name] ?? []).map(
      ([id, name, reading, municipality, lat, lng]) =>
        createStationEntry({
          code: String(id),
          name,
          reading,
          prefecture,
          municipality,
          lat,
          lng,
        })
    )
  );
  await store.runTransaction((transaction) =>
    saveGazetteerEntries(transaction, entries)
  );
}
