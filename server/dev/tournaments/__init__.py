"""The fixture tournaments, which the fixture articles report on and the simulator plays."""
