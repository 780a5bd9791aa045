export function createFakeClock(initialTime: number) {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time: number | Date) {
      currentTime = Number(time);
    },
  };
}
