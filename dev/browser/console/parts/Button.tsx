import type { ComponentProps } from 'react';
import { useCommand } from '../useCommand';
import Icon, { type IconName } from './Icon';

interface Props extends Omit<ComponentProps<'button'>, 'onClick'> {
  icon?: IconName;
  onPress(): unknown;
}

const Button = ({
  icon,
  onPress,
  children,
  className = 'button',
  ...props
}: Props) => {
  const { busy, run } = useCommand();
  return (
    <button
      type="button"
      className={className}
      aria-busy={busy}
      onClick={() => run(onPress)}
      {...props}
    >
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
};

export default Button;
