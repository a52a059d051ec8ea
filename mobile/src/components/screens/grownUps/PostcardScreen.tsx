import type { ReactElement } from 'react';
import { PostcardEditor } from './components/PostcardEditor';
import { RouteVisitor } from './components/RouteVisitor';

export function PostcardScreen(): ReactElement {
  return <RouteVisitor>{(visitor) => <PostcardEditor visitor={visitor} />}</RouteVisitor>;
}
