package importer

import (
	"fmt"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
)

// progressBars draws one line for each stage of an import.
type progressBars struct {
	output io.Writer
	stage  string
	bar    *progressbar.ProgressBar
}

// startStage implements osmimport.ProgressFunc.
func (p *progressBars) startStage(stage string, total int64) io.Writer {
	p.endStage()
	p.stage = stage
	p.bar = progressbar.NewOptions64(total,
		progressbar.OptionSetWriter(p.output),
		progressbar.OptionSetDescription(fmt.Sprintf("%-18s", stage)),
		progressbar.OptionSetWidth(30),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionThrottle(200*time.Millisecond),
	)
	return p.bar
}

func (p *progressBars) reportProgress(stage string, done, total int64) {
	if stage != p.stage {
		p.startStage(stage, total)
	}
	_ = p.bar.Set64(done)
}

func (p *progressBars) endStage() {
	if p.bar != nil {
		_ = p.bar.Exit()
		fmt.Fprintln(p.output)
	}
}
