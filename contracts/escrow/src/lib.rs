//! Escrow for one agreement. It has no owner and no upgrade function, and after funding it pays
//! only the client or the provider. `docs/escrow.md` is the reference.
#![no_std]

mod contract;
mod errors;
mod events;
mod storage;
mod terms;
#[cfg(test)]
mod test;

pub use contract::{EscrowContract, EscrowContractClient};
pub use errors::Error;
pub use events::{Cause, Outcome};
pub use storage::{Escrow, Milestone, Status};
pub use terms::{MilestoneTerms, Terms};
