import { AUTH_URL } from '../../../dev/addresses';

const post = async (url: string, body: object, headers = {}): Promise<any> =>
  (
    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    })
  ).json();

/** One call of the Auth emulator's REST API, giving the ID token. */
export const authenticate = async (method: string, body: object) => {
  const { idToken, error } = await post(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=any`,
    { ...body, returnSecureToken: true },
  );
  if (error) {
    throw new Error(error.message);
  }
  return idToken;
};

export const callOverHttp = (url: string, data: object, idToken?: string) =>
  post(url, { data }, idToken ? { Authorization: `Bearer ${idToken}` } : {});
