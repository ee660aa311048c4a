"""File reading, error reporting and bulk loading that the reference data importers share."""
