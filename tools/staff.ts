import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth, type UserRecord } from 'firebase-admin/auth';
import { misuse, print, runTool, setting } from './command';

const SHORTEST_PASSWORD = 16;

const help = `Grants and removes the staff role, which every back-office action needs.

Usage:
  npm run staff -- grant EMAIL             make an account that has the role
  npm run staff -- grant EMAIL --replace   first delete the account at that address
  npm run staff -- remove EMAIL            delete a staff account, with effect at once
  npm run staff -- list                    show who has the role

The role only ever goes to a new account, since anyone can register an address
that is not theirs. --replace is also how to change a password. Use a mailbox
that you control: whoever reads it can reset the password.

It acts with your own Google credentials, which need the role Firebase
Authentication Admin:
  gcloud auth application-default login
  gcloud auth application-default set-quota-project PROJECT

Environment:
  KUNANG_PROJECT       the Firebase project's id
  KUNANG_NEW_PASSWORD  for grant: the new account's, ${SHORTEST_PASSWORD} characters or more`;

const isStaff = (user: UserRecord): boolean =>
  user.customClaims?.staff === true;

const findAccount = async (
  auth: Auth,
  email: string,
): Promise<UserRecord | undefined> =>
  (await auth.getUsers([{ email }])).users[0];

const grant = async (
  auth: Auth,
  email: string,
  replace: boolean,
): Promise<string> => {
  const password = setting('KUNANG_NEW_PASSWORD');
  if (password.length < SHORTEST_PASSWORD) {
    throw new Error(
      `KUNANG_NEW_PASSWORD needs ${SHORTEST_PASSWORD} characters or more.`,
    );
  }
  const existing = await findAccount(auth, email);
  if (existing && !replace) {
    throw new Error(
      isStaff(existing)
        ? `${email} has the staff role already. Add --replace to give it a new password.`
        : `Someone has registered ${email}, and it may not be its owner. Add --replace to delete that account and make a new one.`,
    );
  }
  if (existing) {
    await auth.deleteUser(existing.uid);
  }
  const { uid } = await auth.createUser({ email, password });
  await auth.setCustomUserClaims(uid, { staff: true });
  return `${email} has the staff role.`;
};

const remove = async (auth: Auth, email: string): Promise<string> => {
  const account = await findAccount(auth, email);
  if (!account || !isStaff(account)) {
    throw new Error(
      `${email} does not have the staff role. "list" shows who does.`,
    );
  }
  await auth.deleteUser(account.uid);
  return `${email} no longer has the staff role.`;
};

const list = async (auth: Auth): Promise<string> => {
  const staff: string[] = [];
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    staff.push(
      ...page.users.filter(isStaff).map(({ email, uid }) => email ?? uid),
    );
    pageToken = page.pageToken;
  } while (pageToken);
  return staff.sort().join('\n') || 'Nobody has the staff role.';
};

const openProject = (): Auth => {
  const projectId = setting('KUNANG_PROJECT');
  console.error(`Staff of ${projectId}`);
  return getAuth(initializeApp({ projectId }));
};

runTool({
  help,
  flags: ['replace'],
  run: async (words, { replace }) => {
    const [verb, email = ''] = words;
    if (verb === 'grant' && words.length === 2) {
      print(await grant(openProject(), email, replace === true));
    } else if (verb === 'remove' && words.length === 2) {
      print(await remove(openProject(), email));
    } else if (verb === 'list' && words.length === 1) {
      print(await list(openProject()));
    } else {
      throw misuse('Say "grant EMAIL", "remove EMAIL" or "list".');
    }
  },
});
