export class FakeClock {
    private now: Date

    /** `localTime` has no offset, for example "2027-01-10T08:00". */
    constructor(localTime: string) {
        this.now = new Date(localTime)
    }

    getNow = (): Date => this.now

    setTime(localTime: string | Date): void {
        this.now = new Date(localTime)
    }
}
