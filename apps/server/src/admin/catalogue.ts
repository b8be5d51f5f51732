import { foldText } from '@city-guide/core/spots';
import type { ContentKind, Notice, Spot, TransportGuide, TrialProgram } from '@city-guide/core/wire';
import * as z from 'zod';
import { readPosition } from '../content/read';
import type { Database } from '../db/database';
import { inPages } from '../db/transactions';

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

function toCard(id: string, item: AnyItem, draft: number, revision: number): Card {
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

/** What the lists search and sort by, for one kind of content. Each search first reads what was saved since the last. */
export class Catalogue {
  #cards = new Map<string, Card>();
  #sorted = new Map<SortField, Card[]>();
  #position = { epoch: '', counter: -1 };
  #refreshed: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly kind: ContentKind,
  ) {}

  /** The ids of all that match, in order. */
  async search({ q, category, published, sort, order }: Search): Promise<string[]> {
    const refresh = (): Promise<void> => this.#refresh();
    await (this.#refreshed = this.#refreshed.then(refresh, refresh));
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
    const cards =
      this.#sorted.get(field) ??
      [...this.#cards.values()].sort((a, b) => compare(a[field], b[field]) || compare(a.id, b.id));
    this.#sorted.set(field, cards);
    return cards;
  }

  async #refresh(): Promise<void> {
    const position = await readPosition(this.db);
    const isSameHistory = position.epoch === this.#position.epoch;
    if (isSameHistory && position.counter === this.#position.counter) return;
    const cards = new Map(isSameHistory ? this.#cards : []);
    const saved = this.db
      .selectFrom('content')
      .select(['id', 'data', 'draft', 'revision'])
      .where('kind', '=', this.kind)
      .where('revision', '>', isSameHistory ? this.#position.counter : -1)
      .orderBy('id');
    for await (const rows of inPages((after, limit) =>
      saved.where('id', '>', after).limit(limit).execute(),
    )) {
      for (const { id, data, draft, revision } of rows) {
        if (data === null) cards.delete(id);
        else cards.set(id, toCard(id, JSON.parse(data) as AnyItem, draft, revision));
      }
    }
    [this.#cards, this.#sorted, this.#position] = [cards, new Map(), position];
  }
}
