/** Makes `getTimezoneOffset` follow an IANA zone. Under Jest, `process.env.TZ` has no effect. */
export function setPhoneTimeZone(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(this)) ?? [];
    return (sign === '+' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  });
}
