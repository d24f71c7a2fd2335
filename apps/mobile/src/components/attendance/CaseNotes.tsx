import type { CaseSummary } from '@flexshift/contract/exceptions';
import type { ReactNode } from 'react';
import { Badge, Card, KeyValue, Row, Text } from '../ui';
import { caseNames, caseStatuses, describeTime } from './wording';

export function CaseNotes({ cases }: { cases: CaseSummary[] }): ReactNode {
  return cases.map(({ id, kind, state, note, claimed, decisionNote }) => (
    <Card key={id} stripe={caseStatuses[state].tone} gap="sm">
      <Row spread wrap>
        <Text variant="title">{caseNames[kind]}</Text>
        <Badge {...caseStatuses[state]} />
      </Row>
      {!!note && <Text>“{note}”</Text>}
      {claimed && <KeyValue label="Asked for" value={describeTime(claimed)} />}
      {!!decisionNote && <Text tone="heading">Reply: {decisionNote}</Text>}
    </Card>
  ));
}
