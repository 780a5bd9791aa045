import { createFakeSpeech } from '@wakaba/dev/fakes/speech';

import { listJapaneseVoices } from './japanese-voices';

it('asks again when the speech engine first reports no voices', async () => {
  const speech = createFakeSpeech(new Set());
  jest.spyOn(speech, 'listVoices').mockResolvedValueOnce([]);

  expect(await listJapaneseVoices(speech)).toMatchObject([{ id: 'kyoko' }, { id: 'otoya' }]);
});

it('lists no voice on a phone that has only a Chinese one', async () => {
  expect(await listJapaneseVoices(createFakeSpeech(new Set(['noJapaneseVoice'])))).toEqual([]);
});
