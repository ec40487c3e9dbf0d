extern crate std;

mod authorization;
mod boundaries;
mod constructor;
mod fixture;
mod invariants;
mod payouts;
mod transitions;
