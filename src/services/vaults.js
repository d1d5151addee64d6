// A vault is a numbered folder with one database and its images. A restore
// fills a new vault and then creates an empty marker file whose name says which
// vault is in use. Creating a file happens whole or not at all, and so does
// the restore. The newest marker counts; with none, the first vault is in use.
const ROOT = 'documents/vaults';
const MARKER = /^use-(\d+)-(\d+)-(\d+)$/;
const NONE = 0;

export const vaultFolder = vault => `${ROOT}/${vault}`;

const markerName = ({step, current, previous}) =>
  `use-${step}-${current}-${previous}`;

/** `previous` is the vault that the last switch set aside, or 0. */
export const readVaults = async ({device}) => {
  const names = await device.files.list(ROOT);
  const [step, current, previous] = names
    .map(name => MARKER.exec(name)?.slice(1).map(Number))
    .filter(Boolean)
    .sort((a, b) => b[0] - a[0])[0] ?? [0, 1, NONE];
  const numbers = names.map(Number).filter(Number.isInteger);
  return {
    names,
    step,
    current,
    previous,
    unused: Math.max(current, ...numbers) + 1,
  };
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

/** Removes unfinished restores, and what "Undo restore" no longer needs. */
export const sweepVaults = app =>
  app.fileQueue(async () => {
    const vaults = await readVaults(app);
    const kept = [vaults.current, vaults.previous, markerName(vaults)];
    for (const name of vaults.names) {
      if (!kept.map(String).includes(name)) {
        await app.device.files.remove(`${ROOT}/${name}`);
      }
    }
  });
