import { foldText } from '@city-guide/core/spots';
import type { ContentKind, Notice, Spot, TransportGuide, TrialProgram } from '@city-guide/core/wire';
import pLimit from 'p-limit';
import * as z from 'zod';
import { readPosition } from '../content/read';
import type { Database, Tables } from '../db/schema';
import { inBatches } from '../db/transactions';

const SORT_FIELDS = ['name', 'category', 'published', 'updatedAt', 'startsAt'] as const;
type SortField = (typeof SORT_FIELDS)[number];

export const searchSchema = z.object({
  q: z.string().max(200).default(''),
  /** A spot's category, a notice's type or a guide's mode. */
  category: z.string().optional(),
  published: z.stringbool().optional(),
  sort: z.enum(SORT_FIELDS).default('updatedAt'),
  order: z.enum(['ASC', 'DESC']).default('DESC'),
});
type Search = z.infer<typeof searchSchema>;

interface Card extends Record<SortField, string | number> {
  id: string;
  text: string;
}

type AnyItem = Partial<Spot & Notice & TransportGuide & TrialProgram>;

type Saved = Pick<Tables['content'], 'id' | 'data' | 'draft' | 'revision'>;

function toCard({ id, data, draft, revision }: Saved): Card | undefined {
  if (data === null) return undefined;
  const item = JSON.parse(data) as AnyItem;
  const { name, nameKana, nameEn, aliases = [], address, phone, title, titleEn, couponCode } = item;
  return {
    id,
    text: foldText(
      [name, nameKana, nameEn, ...aliases, address, phone, title, titleEn, couponCode].join('\n'),
    ),
    name: foldText(nameKana || name || title || ''),
    category: item.category ?? item.type ?? item.mode ?? '',
    published: 1 - draft,
    updatedAt: item.updatedAt ? Date.parse(item.updatedAt) : revision,
    startsAt: Date.parse(item.eventStart ?? item.publishAt ?? item.startDate ?? '') || 0,
  };
}

const compare = (a: string | number, b: string | number): number => Number(a > b) - Number(a < b);
const by = (field: SortField) => (a: Card, b: Card) => compare(a[field], b[field]) || compare(a.id, b.id);

/** What the lists search and sort by, for one kind of content. Each search first reads what was saved since the last. */
export class Catalogue {
  #cards = new Map<string, Card>();
  #sorted = new Map<SortField, Card[]>();
  #position = { epoch: '', counter: -1 };
  readonly #inTurn = pLimit(1);

  constructor(
    private readonly db: Database,
    private readonly kind: ContentKind,
  ) {}

  /** The ids of all that match, in order. */
  async search({ q, category, published, sort, order }: Search): Promise<string[]> {
    await this.#inTurn(() => this.#refresh());
    const words = foldText(q).split(/\s+/).filter(Boolean);
    const ids = this.#sortedBy(sort)
      .filter(
        (card) =>
          (category === undefined || card.category === category) &&
          (published === undefined || card.published === Number(published)) &&
          words.every((word) => card.text.includes(word)),
      )
      .map(({ id }) => id);
    return order === 'ASC' ? ids : ids.reverse();
  }

  #sortedBy(field: SortField): Card[] {
    const cards = this.#sorted.get(field) ?? [...this.#cards.values()].sort(by(field));
    this.#sorted.set(field, cards);
    return cards;
  }

  /** The cards of the items saved since a revision. A deleted item has none. */
  async #readSince(revision: number): Promise<Map<string, Card | undefined>> {
    const ofKind = this.db.selectFrom('content').select('id').where('kind', '=', this.kind);
    const ids = (await ofKind.where('revision', '>', revision).execute()).map(({ id }) => id);
    const saved = new Map<string, Card | undefined>();
    await inBatches(ids, async (batch) => {
      for (const row of await ofKind.select(['data', 'draft', 'revision']).where('id', 'in', batch).execute())
        saved.set(row.id, toCard(row));
    });
    return saved;
  }

  async #refresh(): Promise<void> {
    const position = await readPosition(this.db);
    const isSameHistory = position.epoch === this.#position.epoch;
    if (isSameHistory && position.counter === this.#position.counter) return;
    const saved = await this.#readSince(isSameHistory ? this.#position.counter : -1);
    if (!isSameHistory) [this.#cards, this.#sorted] = [new Map(), new Map()];
    const stale = new Set([...saved.keys()].map((id) => this.#cards.get(id)));
    const fresh = [...saved.values()].filter((card) => card !== undefined);
    for (const id of saved.keys()) this.#cards.delete(id);
    for (const card of fresh) this.#cards.set(card.id, card);
    // Sorting a list that is nearly in order takes one pass.
    for (const [field, cards] of this.#sorted)
      this.#sorted.set(field, [...cards.filter((card) => !stale.has(card)), ...fresh].sort(by(field)));
    this.#position = position;
  }
}
