import type { ReactElement } from 'react';
import { OfficialFacts } from './components/OfficialFacts';
import { RouteVisitor } from './components/RouteVisitor';

export function FactsScreen(): ReactElement {
  return <RouteVisitor>{(visitor) => <OfficialFacts visitor={visitor} />}</RouteVisitor>;
}
