// A vault is a numbered folder with one database and its images. A restore
// fills a new vault and then creates an empty marker file whose name says which
// vault is in use. Creating a file happens whole or not at all, and so does
// the restore. The newest marker counts; with none, the oldest vault is in use.
const ROOT = 'documents/vaults';
const MARKER = /^use-(\d+)-(\d+)-(\d+)$/;
const NONE = 0;

export const vaultFolder = vault => `${ROOT}/${vault}`;

const stagingFlag = vault => `staging-${vault}`;

const markerName = ({step, current, previous}) =>
  `use-${step}-${current}-${previous}`;

/** `previous` is the vault that the last switch set aside, or 0. */
export const readVaults = async ({device}) => {
  const names = await device.files.list(ROOT);
  const numbers = names.map(Number).filter(Number.isInteger);
  const oldest = numbers.length > 0 ? Math.min(...numbers) : 1;
  const [step, current, previous] = names
    .map(name => MARKER.exec(name)?.slice(1).map(Number))
    .filter(Boolean)
    .sort((a, b) => b[0] - a[0])[0] ?? [0, oldest, NONE];
  return {names, numbers, step, current, previous};
};

/** Returns the number of a new vault, flagged as a restore that is not applied. */
export const reserveVault = async app => {
  const {numbers, current} = await readVaults(app);
  const vault = Math.max(current, ...numbers) + 1;
  await app.device.files.write(`${ROOT}/${stagingFlag(vault)}`, '');
  return vault;
};

export const markVaultInUse = async (app, vault, {keepCurrent}) => {
  const {step, current} = await readVaults(app);
  const marker = markerName({
    step: step + 1,
    current: vault,
    previous: keepCurrent ? current : NONE,
  });
  await app.device.files.write(`${ROOT}/${marker}`, '').catch(async error => {
    // A write can fail after it has created the file, which is all that counts.
    if ((await readVaults(app)).current !== vault) {
      throw error;
    }
  });
};

/**
 * Removes unfinished restores, and what "Undo restore" no longer needs. A vault
 * that neither a marker nor a flag accounts for is left alone.
 */
export const sweepVaults = app =>
  app.fileQueue(async () => {
    const vaults = await readVaults(app);
    const {names, numbers, step, current, previous} = vaults;
    const isSpent = vault =>
      ![current, previous].includes(vault) &&
      (step > 0 || names.includes(stagingFlag(vault)));
    const oldFiles = names.filter(
      name => isNaN(name) && name !== markerName(vaults),
    );
    for (const name of [...numbers.filter(isSpent), ...oldFiles]) {
      await app.device.files.remove(`${ROOT}/${name}`);
    }
  });
