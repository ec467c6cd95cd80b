import type { ReactNode } from 'react';
import { Button, type Offer } from './Button';
import { Card } from './Card';
import { Intro, type IntroProps } from './Intro';

interface Props extends IntroProps {
  offer?: Offer;
  children?: ReactNode;
}

/** An empty, failed or finished state: what happened, and what to do next. */
export function MessageCard({ offer, children, ...intro }: Props) {
  return (
    <Card style={{ alignItems: 'center' }}>
      <Intro {...intro} />
      {offer && <Button pill {...offer} />}
      {children}
    </Card>
  );
}
