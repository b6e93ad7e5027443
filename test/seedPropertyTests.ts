// A fixed seed makes every property test repeatable. Set PROPERTY_SEED to explore others.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270110) });
