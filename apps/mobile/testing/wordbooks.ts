import { getWordbookOverview } from '../src/services/wordbook/wordbook-summaries';
import { createWordbook } from '../src/services/wordbook/wordbooks';
import { insertWords, TEST_WORDS } from './factories';

/** 食べる is in 旅行, 図書館 in 旅行 and 日剧, 静か in 日剧, and two words are in neither. */
export async function seedWordbooks(library) {
  const travel = await createWordbook(library, { name: '旅行' });
  const drama = await createWordbook(library, { name: '日剧' });
  const memberships = [[travel.id], [travel.id, drama.id], [drama.id], [], []];
  const words = await insertWords(
    library,
    TEST_WORDS.map((word, index) => ({ ...word, wordbookIds: memberships[index] })),
  );
  return { travel, drama, wordIds: words.map((word) => word.id) };
}

/** Returns the word count of each wordbook, by name. */
export async function countWordsByWordbook(library) {
  const { wordbooks } = await getWordbookOverview(library);
  return Object.fromEntries(wordbooks.map(({ name, wordCount }) => [name, wordCount]));
}
