import { distanceM, isWithin } from '@city-guide/core/geo';
import { type City, type Spot, spotSchema } from '@city-guide/core/wire';
import { centreOf, featuresOf, type OsmFeature } from './features';
import type { OsmData, Tags } from './readOsm';
import { spotKindOf } from './spotKinds';
import { addressOf, englishNameOf, firstOf, nameOf, romanNameOf } from './tagText';

/** One place is often mapped twice, as a point and as an outline. Branches of a chain can be close together. */
const SAME_PLACE_M = { shop: 40, sight: 200 };
const ALIAS_KEYS = [
  'name',
  'alt_name',
  'alt_name:ja',
  'alt_name:en',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
  'brand',
];
const MOST_ALIASES = 20;

const isSpot = (tags: Tags): boolean =>
  !!nameOf(tags) &&
  !!spotKindOf(tags) &&
  tags.disused !== 'yes' &&
  !['private', 'no'].includes(tags.access ?? '');

/** The extract's named shops, places to eat and sights. Their ids are OSM's, so they outlast a newer extract. */
export function spotsFromOsm(osm: OsmData, city: City): Spot[] {
  const updatedAt = new Date().toISOString();
  const features = featuresOf(osm, isSpot).filter((feature) => isWithin(centreOf(feature), city.bounds));
  return mergeDuplicates(features).flatMap(
    (feature) => spotSchema.safeParse(toSpot(feature, updatedAt)).data ?? [],
  );
}

function mergeDuplicates(features: OsmFeature[]): OsmFeature[] {
  const byName = new Map<string, OsmFeature[]>();
  for (const feature of features) {
    const name = nameOf(feature.tags)!.normalize('NFKC').replace(/\s/g, '').toLowerCase();
    const namesakes = byName.get(name) ?? [];
    const reach = SAME_PLACE_M[spotKindOf(feature.tags)!.category === 'shop' ? 'shop' : 'sight'];
    const twin = namesakes.find((other) => distanceM(centreOf(other), centreOf(feature)) <= reach);
    if (twin) twin.tags = { ...feature.tags, ...twin.tags };
    else byName.set(name, [...namesakes, feature]);
  }
  return [...byName.values()].flat();
}

function toSpot(feature: OsmFeature, updatedAt: string): Spot {
  const { id, tags, lines } = feature;
  const kind = spotKindOf(tags)!;
  const name = nameOf(tags)!;
  const nameEn = englishNameOf(tags) ?? romanNameOf(tags);
  const aliases = [
    ...new Set([romanNameOf(tags), ...ALIAS_KEYS.flatMap((key) => firstOf(tags, key)?.split(/\s*;\s*/))]),
  ]
    .filter((alias): alias is string => !!alias && alias !== name && alias !== nameEn)
    .slice(0, MOST_ALIASES);
  const door = lines.flat().find((node) => node.tags?.entrance === 'main');
  return {
    id: `osm-${id}`,
    category: kind.category,
    name,
    nameEn,
    nameKana: firstOf(tags, 'name:ja-Hira', 'name:ja_kana', 'name:ja-Hrkt', 'name:ja-Kana'),
    aliases: aliases.length > 0 ? aliases : undefined,
    description: firstOf(tags, 'description:ja', 'description') ?? kind.ja,
    descriptionEn: firstOf(tags, 'description:en') ?? kind.en,
    ...centreOf(feature),
    entrance: door && { lat: door.lat, lng: door.lng },
    address: addressOf(tags) ?? '',
    hours: firstOf(tags, 'opening_hours'),
    phone: firstOf(tags, 'phone', 'contact:phone')?.split(';')[0]?.trim(),
    photos: [],
    issuesFreeParking: false,
    updatedAt,
    published: true,
  };
}
