import { Text } from '../ui/Text';

function getMeaningSize(characterCount: number) {
  if (characterCount <= 6) return 'display';
  if (characterCount <= 16) return 'title';
  return characterCount <= 40 ? 'headword' : 'body';
}

/** A large Chinese meaning. A longer one gets smaller and wraps. */
export function MeaningText({ meaning }: { meaning: string }) {
  return (
    <Text testID="meaning" isBold size={getMeaningSize(meaning.length)} className="text-center">
      {meaning}
    </Text>
  );
}
