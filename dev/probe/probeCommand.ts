// What a subcommand of the probe provides.
export interface ProbeResult {
  exitCode: number;
  output: object;
}

export interface ProbeCommand {
  usage: string;
  /** Throws for bad input, which prints the error's message and exits with 2. */
  run(commandArguments: string[]): Promise<ProbeResult>;
}
