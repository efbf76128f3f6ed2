/** A browser sends no crash reports. */
export function startCrashReports(): void {}

export function reportCrash(_error: unknown): void {}
