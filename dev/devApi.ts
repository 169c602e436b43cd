import { FUNCTIONS_URL } from './addresses';

/** Calls the `dev` function: a POST with a body, otherwise a GET. */
export const devApi = async <Reply = unknown>(
  path: string,
  body?: object,
): Promise<Reply> => {
  const response = await fetch(
    `${FUNCTIONS_URL}/dev${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${path}: ${await response.text()}`);
  }
  return response.json() as Promise<Reply>;
};
