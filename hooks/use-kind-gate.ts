import { type EntryKind, needsPremium } from '@/domain/rules/list';
import { usePremiumGate } from '@/hooks/use-premium-gate';

/** Runs `action` for a free kind, and puts the Premium gate before it for any other. */
export function useKindGate(): (kind: EntryKind, action: () => void) => void {
  const gate = usePremiumGate();
  return (kind, action) => (needsPremium(kind) ? gate(kind, action) : action());
}
