export type TelemetryTables = {
  telemetry_totals: {
    day: Date;
    name: string;
    platform: string;
    app_version: string;
    /** A bigint, which `pg` returns as a string. */
    total: string;
  };
};
