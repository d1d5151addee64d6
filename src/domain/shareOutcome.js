/** Whether a share went through. Where the system cannot tell, `askUser` decides. */
export const wentThrough = async (outcome, askUser) =>
  outcome === 'unknown' ? Boolean(await askUser()) : outcome === 'shared';
