import { useContext, type Context } from 'react';

export const useProvided = <T>(context: Context<T | null>): T => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This hook only works inside <App>');
  }
  return value;
};
