import type { ReactElement } from 'react';

import { LinkedRecord } from '@/components/editor/LinkedRecord';
import { RotaEditor } from '@/components/rota/RotaEditor';
import { rulesOfKind } from '@/domain/resolution/rules-of-kind';

export function RotaScreen(): ReactElement {
  return <LinkedRecord noun="rota" among={({ rules }) => rulesOfKind(rules, 'rota')} Editor={RotaEditor} />;
}
