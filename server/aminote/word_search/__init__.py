"""Prefix and typo-tolerant search over a table of names, shared by drugs and diagnoses."""
