"""Imports schedules, live scores and results from CSV files."""
