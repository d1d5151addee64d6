/** Rejects when a native call has not settled in time. Some never do. */
export const withinTime = (milliseconds, promise) => {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), milliseconds);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
};
