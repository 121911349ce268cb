import type { Coordinates } from '@komadome/core';
import type { GazetteerEntryRow, LotRow } from '../../database/tables';
import { findLeadingPrefecture, type Prefecture } from './prefectures';
import { romanizeReading, toSearchKeys } from './searchKeys';

const BRACKET_PATTERN = /[()（）〈〉]/;

interface Place extends Coordinates {
  /** Identifies the place among those of its kind. */
  code: string;
  name: string;
  /** In kana; empty when unknown. */
  reading: string;
  prefecture: Prefecture;
}

type EntryLabels = Pick<GazetteerEntryRow, 'kind' | 'nameEn' | 'searchKeys'> &
  Partial<GazetteerEntryRow>;

function createEntry(
  { code, name, prefecture, lat, lng }: Place,
  labels: EntryLabels
): GazetteerEntryRow {
  return {
    id: `${labels.kind}:${code}`,
    name,
    region: prefecture.name,
    regionEn: prefecture.nameEn,
    prefectureCode: prefecture.code,
    lat,
    lng,
    lotId: null,
    ...labels,
  };
}

/** 枝幸郡枝幸町 is also written 枝幸町, and 札幌市中央区 also 中央区. */
function listMunicipalitySpellings(name: string): string[] {
  return [name, name.replace(/^.+?郡(?=.+[町村]$)|^.+市(?=.+区$)/, '')];
}

/** station.name omits 駅, and may end in a second name in brackets. */
export function createStationEntry(
  station: Place & { municipality: string }
): GazetteerEntryRow {
  const [fullName = '', secondName = null] =
    station.name.split(BRACKET_PATTERN);
  const [fullReading = '', secondReading = null] =
    station.reading.split(BRACKET_PATTERN);
  const name = fullName.trim().replace(/駅$/, '');
  const reading = fullName.endsWith('駅')
    ? fullReading.replace(/えき$/, '')
    : fullReading;
  return createEntry(station, {
    kind: 'station',
    name: `${name}駅`,
    nameEn: `${romanizeReading(reading)} Station`,
    region: station.prefecture.name + station.municipality,
    searchKeys: toSearchKeys([
      name,
      `${name}駅`,
      reading,
      `${reading}駅`,
      `${reading}えき`,
      `${reading} station`,
      secondName,
      secondReading,
      ...`${name}・${reading}`.split('・'),
    ]),
  });
}

/** In the name and reading of a ward, a space follows the city. */
export function createMunicipalityEntry(
  municipality: Place
): GazetteerEntryRow {
  const name = municipality.name.replace(/\s/g, '');
  const readings = municipality.reading.split(/\s+/);
  const suffixPattern = /(し|く|まち|ちょう|むら|そん)$/;
  const lastReading = readings.at(-1) ?? '';
  return createEntry(municipality, {
    kind: 'municipality',
    name,
    nameEn: readings
      .map((reading) => romanizeReading(reading.replace(suffixPattern, '-$1')))
      .join(' '),
    searchKeys: toSearchKeys([
      ...listMunicipalitySpellings(name).flatMap((spelling) => [
        spelling,
        spelling.slice(0, -1),
      ]),
      municipality.reading,
      lastReading,
      lastReading.replace(suffixPattern, ''),
    ]),
  });
}

export function createTownEntry(
  town: Place & { municipality: string; municipalityEn: string }
): GazetteerEntryRow {
  const { name, reading, municipality, prefecture } = town;
  return createEntry(town, {
    kind: 'town',
    nameEn: romanizeReading(reading) || null,
    region: prefecture.name + municipality,
    regionEn: [town.municipalityEn, prefecture.nameEn]
      .filter(Boolean)
      .join(', '),
    searchKeys: toSearchKeys([
      name,
      reading,
      ...listMunicipalitySpellings(municipality).map(
        (spelling) => spelling + name
      ),
    ]),
  });
}

/** A name's first word is often a brand, so the rest of it is a key too. */
export function createLotEntry(lot: LotRow): GazetteerEntryRow {
  const names = [
    lot.name,
    lot.nameKana,
    lot.nameEn,
    /\s(.+)/.exec(lot.name)?.[1] ?? null,
  ];
  return {
    id: `lot:${lot.id}`,
    kind: 'lot',
    name: lot.name,
    nameEn: lot.nameEn,
    region: lot.address,
    regionEn: lot.addressEn,
    prefectureCode: findLeadingPrefecture(lot.address ?? '')?.code ?? null,
    lat: lot.lat,
    lng: lot.lng,
    lotId: lot.id,
    searchKeys: lot.isListed ? toSearchKeys(names) : [],
  };
}
