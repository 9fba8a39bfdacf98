package deployment

// GetPID returns the id under which the process appears in /proc.
func (p *Process) GetPID() int { return p.command.Process.Pid }
