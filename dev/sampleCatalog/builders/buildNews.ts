import type { NewsItem } from '../../../services/api/types';
import { NEWS } from '../data/news';
import { listEntityReferences } from '../listEntityReferences';
import { buildCatalogFields, getByName, getRelativeInstant } from '../sampleFields';
import type { Catalog } from '../types';

export function buildNews(catalog: Omit<Catalog, 'setlists' | 'news'>, now: Date): NewsItem[] {
  const references = listEntityReferences(catalog);
  return NEWS.map((seed, index) => {
    const related = Object.entries(seed.related).flatMap(([entityType, names]) => {
      const candidates = references.filter(reference => reference.entityType === entityType);
      return names.map(name => getByName(candidates, name));
    });
    return {
      ...buildCatalogFields('news', index, now, seed.isDraft),
      title: seed.title,
      summary: seed.summary,
      body: seed.paragraphs.join('\n\n'),
      publishedAt: getRelativeInstant(now, seed.dayOffset, '10:00'),
      relatedIds: related.map(reference => reference.id),
      related,
    };
  });
}
