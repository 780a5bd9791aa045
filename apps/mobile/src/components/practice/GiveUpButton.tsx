import { useTranslation } from 'react-i18next';

import type { GradedAnswer } from '../../models/practice/practice-session';
import { Button } from '../ui/Button';

interface GiveUpButtonProps {
  onAnswer: (answer: GradedAnswer) => void;
  className?: string;
}

/** "I don't know", which counts as a wrong answer. */
export function GiveUpButton({ onAnswer, className }: GiveUpButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('practice.session.giveUp')}
      onPress={() => onAnswer({ isCorrect: false, answerText: null })}
      className={className}
    />
  );
}
