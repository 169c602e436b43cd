import { useState, type ReactNode } from 'react';
import { SECOND } from '../../../../domain/calendar';
import Button from './Button';
import Icon from './Icon';

const Copyable = ({
  text,
  children = text,
}: {
  text: string;
  children?: ReactNode;
}) => {
  const [copied, setCopied] = useState(false);
  const copy = async () => {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    setTimeout(() => setCopied(false), 2 * SECOND);
  };
  return (
    <Button
      className="copyable"
      title="Copy"
      aria-label={`${copied ? 'Copied' : 'Copy'} ${text}`}
      onPress={copy}
    >
      {children}
      <Icon name={copied ? 'check' : 'copy'} />
    </Button>
  );
};

export default Copyable;
