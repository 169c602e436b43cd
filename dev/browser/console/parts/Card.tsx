import type { ReactNode } from 'react';

interface Props {
  title: string;
  hint?: ReactNode;
  beside?: ReactNode;
  children?: ReactNode;
}

const Card = ({ title, hint, beside, children }: Props) => (
  <section className="card" aria-label={title}>
    <header className="row">
      <div className="grow">
        <h2>{title}</h2>
        {hint && <p className="muted">{hint}</p>}
      </div>
      {beside}
    </header>
    {children}
  </section>
);

export default Card;
