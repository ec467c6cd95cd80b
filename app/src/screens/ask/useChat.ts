import { explainError } from '@tillnote/core/refusal';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { failedWith } from '../../backend/client';
import { useLedger } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useTask } from '../../hooks/useTask';
import { useNavigator } from '../../navigation/routes';
import { askQuestion } from '../../services/ask/askQuestion';
import { useAiGate } from '../consent/useAiGate';
import { answeredQuestions, type Exchange, type Pending } from './ask.model';

export function useChat() {
  const runtime = useRuntime();
  const ledger = useLedger();
  const navigation = useNavigator();
  const mayAsk = useAiGate();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [pending, setPending] = useState<Pending | null>(null);
  const [typed, setTyped] = useState('');

  const asking = useTask(async (text: string) => {
    const question = text.trim();
    if (!question || !(await mayAsk())) return;
    setTyped((current) => (current === text ? '' : current));
    setPending({ kind: 'waiting', question });
    try {
      const answer = await askQuestion(runtime, ledger, question, answeredQuestions(exchanges));
      setExchanges((earlier) => [...earlier, { question, answer }]);
      setPending(null);
      AccessibilityInfo.announceForAccessibility(answer.text);
    } catch (error) {
      setPending({ kind: 'failed', question, reason: explainError(error) });
      if (failedWith(error, 'quota_used')) navigation.navigate('Paywall', { reason: 'quota' });
    }
  });

  function clear() {
    setExchanges([]);
    setPending(null);
  }

  return { exchanges, pending, typed, setTyped, ask: asking.run, isBusy: asking.busy, clear };
}

export type Chat = ReturnType<typeof useChat>;
